import * as crypto from "node:crypto";
import { nodeStyleCipher } from "@/core/backup/cipher";

export const cipher = nodeStyleCipher(crypto);
