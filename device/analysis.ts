import Constants from "expo-constants";
import { createHttpClient, type FileMaker } from "@/core/analysis/http-client";

// React Native cannot make a Blob from bytes. Expo's fetch takes any part that has a name, a type and bytes().
const makeFile: FileMaker = (bytes, name, type) => ({ name, type, bytes: async () => bytes }) as unknown as Blob;

/** Null in a build that was given no server, or one that is not safe to send to. */
export const analysisClient = createHttpClient(Constants.expoConfig?.extra?.analysisUrl, makeFile);
