import { Linking } from "react-native";
import { runErrand } from "./errand";

export const openCameraSettings = () => runErrand(() => Linking.openSettings());
