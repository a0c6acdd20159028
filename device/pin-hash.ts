import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from "expo-crypto";

export const newSalt = () => randomUUID();

export const hashPin = (pin: string, salt: string) => digestStringAsync(CryptoDigestAlgorithm.SHA256, `${salt}:${pin}`);
