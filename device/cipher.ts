import QuickCrypto from "react-native-quick-crypto";
import { nodeStyleCipher } from "@/core/backup/cipher";

export const cipher = nodeStyleCipher(QuickCrypto);
