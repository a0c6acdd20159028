import { cutOut, keepWhole, type MeasuredPhoto } from "@/core/library/new-photo";
import type { OpenPicture } from "@/core/library/open-picture";
import { keyAt, refusalOf, showsSeveralKeys } from "@/core/library/sighting";
import type { FoundKey } from "@/core/recognition/read-key";
import { useLibrary } from "./useLibrary";
import { useSighting } from "./useSighting";

export type Shooting = ReturnType<typeof useShooting>;

/**
 * Turns a shot into the photo of one key. `onPhoto` takes over its staged file, and is given a refused reading only
 * when the user chose to keep the shot as a picture.
 */
export function useShooting(onPhoto: (measured: MeasuredPhoto) => void | Promise<void>) {
	const library = useLibrary();

	async function take(picture: OpenPicture, key: FoundKey | undefined) {
		if (!key?.reading.ok) return false;
		await onPhoto(await cutOut(library, picture, key));
		return true;
	}

	const camera = useSighting(
		(picture, keys, tapped) => {
			const usable = keys.filter(({ reading }) => reading.ok);
			if (tapped) return take(picture, keyAt(usable, tapped));
			return take(picture, showsSeveralKeys(keys) ? undefined : keys.at(0));
		},
		{ thorough: true },
	);

	const choose = (key: FoundKey) => camera.withSighting(({ picture }) => take(picture, key));

	const keepAsPicture = () =>
		camera.withSighting(async ({ picture, keys }) => {
			await onPhoto(await keepWhole(library, picture, refusalOf(keys)));
			return true;
		});

	return { ...camera, choose, keepAsPicture };
}
