import type {launchImageLibrary} from 'react-native-image-picker';
import type {ImagePicker} from './media';

export function createPhoneImagePicker(launchPicker: typeof launchImageLibrary): ImagePicker {
  return {
    async pickImage() {
      // The library reports a failure in its response and does not reject.
      const response = await launchPicker({mediaType: 'photo', selectionLimit: 1});
      if (response.didCancel) {
        return null;
      }
      const {uri, fileSize} = response.assets?.[0] ?? {};
      if (uri === undefined || fileSize === undefined) {
        const {errorCode, errorMessage} = response;
        throw new Error(`The picker returned no image: errorCode ${errorCode}, ${errorMessage}`);
      }
      return {uri, byteCount: fileSize};
    },
  };
}
