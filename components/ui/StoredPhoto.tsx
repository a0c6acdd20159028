import { Image, type ImageProps } from "expo-image";
import { usePhotoUri } from "@/hooks/usePhotoUri";

interface Props extends Pick<ImageProps, "style" | "contentFit"> {
	path: string;
	thumbnail?: boolean;
	/** Without one the photo is decoration, which screen readers pass over. */
	label?: string;
}

export function StoredPhoto({ path, thumbnail = false, label = "", ...props }: Props) {
	const uri = usePhotoUri(path, thumbnail);
	// No disk cache: it would keep a copy of a key after its photo is deleted.
	return (
		<Image
			source={uri ? { uri } : null}
			recyclingKey={path}
			cachePolicy="memory"
			accessibilityLabel={label}
			{...props}
		/>
	);
}
