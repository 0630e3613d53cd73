import * as fs from '@dr.pogodin/react-native-fs';
import {CameraRoll} from '@react-native-camera-roll/camera-roll';
import {toByteArray} from 'base64-js';
import {Platform, type View} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import Share from 'react-native-share';
import {captureRef, releaseCapture} from 'react-native-view-shot';
import type {MediaServices} from './media';
import {createPhoneAlbum} from './phoneAlbum';
import {createPhoneFiles, createPhoneMediaStore} from './phoneFiles';
import {createPhoneImagePicker} from './phoneImagePicker';
import {createPhoneSharing} from './phoneSharing';

async function captureView(view: View) {
  // On iOS, renderInContext draws from the layer tree, so the view need not be on screen.
  const uri = await captureRef(view, {format: 'png', result: 'tmpfile', useRenderInContext: true});
  try {
    return toByteArray(await fs.readFile(uri, 'base64'));
  } finally {
    releaseCapture(uri);
  }
}

export function createPhoneMediaServices(createUuid: () => string): MediaServices {
  const files = createPhoneFiles(fs, createUuid);
  return {
    files,
    viewCapture: {captureView},
    sharing: createPhoneSharing(Share, Platform.OS === 'ios' ? 'ios' : 'android'),
    album: createPhoneAlbum(CameraRoll),
    imagePicker: createPhoneImagePicker(launchImageLibrary),
    store: createPhoneMediaStore(fs, files, createUuid),
  };
}
