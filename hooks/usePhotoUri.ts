import { useQuery } from "@tanstack/react-query";
import { fileUri } from "@/device/files";
import { ensureThumbnail } from "@/device/thumbnails";

export function usePhotoUri(path: string, thumbnail: boolean): string | undefined {
	return useQuery({
		queryKey: ["photo", path, thumbnail],
		queryFn: async ({ signal }) => fileUri(thumbnail ? await ensureThumbnail(path, signal) : path),
	}).data;
}
