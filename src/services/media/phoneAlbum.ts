import type {CameraRoll} from '@react-native-camera-roll/camera-roll';
import type {PhotoAlbum} from './media';

/**
 * With add-only access on iOS, camera-roll saves the image, fails to read it back and rejects
 * (its issues 575 and 617). That rejection has no NSError, so React Native fills in its own
 * domain; a failed save has the domain of the Photos error.
 */
function isReadBackError(error: unknown) {
  const {code, domain} = error as {code?: string; domain?: string};
  return code === 'E_UNABLE_TO_SAVE' && domain === 'RCTErrorDomain';
}

export function createPhoneAlbum(cameraRoll: Pick<typeof CameraRoll, 'saveAsset'>): PhotoAlbum {
  return {
    async saveImage(uri) {
      try {
        await cameraRoll.saveAsset(uri, {type: 'photo'});
      } catch (error) {
        if (!isReadBackError(error)) {
          throw error;
        }
      }
    },
  };
}
