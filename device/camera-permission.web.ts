import { Camera } from "expo-camera";

/** Not an errand: a browser's prompt leaves the page in front, and one that is ignored would hold off the lock. */
export const askForCamera = () => Camera.requestCameraPermissionsAsync();
