import { setStringAsync } from "expo-clipboard";
import { Failure } from "@/core/failure";

export async function copyText(text: string): Promise<void> {
	if (!(await setStringAsync(text))) throw new Failure("not-copied", "The clipboard cannot be used.");
}
