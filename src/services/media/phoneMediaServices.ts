import * as fs from '@dr.pogodin/react-native-fs';
import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import type {MediaServices} from './media';
import {createPhoneAlbum} from './phoneAlbum';
import {createPhoneFiles, createPhoneMediaStore} from './phoneFiles';
import {createPhoneImagePicker} from './phoneImagePicker';
import {createPhoneSharing} from './phoneSharing';
import {createPhoneViewCapture} from './phoneViewCapture';

export function createPhoneMediaServices(createUuid: () => string): MediaServices {
  const files = createPhoneFiles(fs, createUuid);
  return {
    files,
    viewCapture: createPhoneViewCapture({captureRef, releaseCapture}, fs.readFile),
    sharing: createPhoneSharing(Share, Platform.OS === 'ios' ? 'ios' : 'android'),
    album: createPhoneAlbum(CameraRoll),
    imagePicker: createPhoneImagePicker(launchImageLibrary),
    store: createPhoneMediaStore(fs, files, createUuid),
  };
}
