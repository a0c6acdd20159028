import { useLocalSearchParams } from "expo-router";
import { PhotoRun } from "@/components/add-photos/PhotoRun";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { messageOf } from "@/core/failure";
import { useKeysToPhotograph } from "@/hooks/useKeysToPhotograph";

export default function AddPhotos() {
	const { key } = useLocalSearchParams<{ key?: string }>();
	const { data: cards, error } = useKeysToPhotograph(key);
	if (cards?.length) return <PhotoRun cards={cards} />;
	return (
		<Screen title="Add photos">
			<Notice message={error ? messageOf(error) : cards && "No key is waiting for a photo."} />
		</Screen>
	);
}
