import { Camera } from "expo-camera";
import { runErrand } from "./errand";

export const askForCamera = () => runErrand(Camera.requestCameraPermissionsAsync);
