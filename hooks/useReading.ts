import { skipToken, useQuery } from "@tanstack/react-query";
import { type MeasuredPhoto, readJpeg } from "@/core/library/measure-photos";
import type { Reading } from "@/core/recognition/read-key";
import { breathe } from "@/device/breather";
import { queryClient } from "@/stores/queries";
import { useLibrary } from "./useLibrary";

export function rememberReading({ photo, reading }: MeasuredPhoto) {
	queryClient.setQueryData(["reading", photo.path], reading);
}

/** A stored photo's outline and pose. Only its fingerprint is saved, so the rest is measured when it is wanted. */
export function useReading(path: string | undefined): Reading | undefined {
	const { files } = useLibrary();
	return useQuery({
		queryKey: ["reading", path],
		queryFn: path ? async () => readJpeg(await files.read(path), () => breathe()) : skipToken,
	}).data;
}
