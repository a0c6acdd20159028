import Constants from "expo-constants";
import { createHttpClient } from "@/core/analysis/http-client";

/** A web build that was given no server asks the one that served it. */
export const analysisClient = createHttpClient(Constants.expoConfig?.extra?.analysisUrl ?? location.origin);
