import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { Confirmation } from "@/components/ui/Confirmation";
import { KeyFacts } from "@/components/detail/KeyFacts";
import { Notice } from "@/components/ui/Notice";
import { PhotoCarousel } from "@/components/detail/PhotoCarousel";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";
import { messageOf } from "@/core/failure";
import { findKey } from "@/core/library/browse";
import { keyGone } from "@/core/library/edit-keys";
import { momentOf } from "@/core/text";
import { useKeyActions } from "@/hooks/useKeyActions";
import { useLibraryQuery } from "@/hooks/useLibrary";

export default function KeyDetail() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const { data: key, error: loadError } = useLibraryQuery(["key", id], (library) => findKey(library, id));
	const { error, edit, duplicate, remove } = useKeyActions(id);
	const [deleting, setDeleting] = useState(false);

	if (!key) {
		return (
			<Screen title="Key">
				<Notice message={(loadError || key === null) && !deleting ? messageOf(loadError ?? keyGone()) : null} />
			</Screen>
		);
	}

	if (deleting) {
		return (
			<Confirmation
				title="Delete key"
				message={`Delete "${key.label}" and its photos?`}
				verb="Delete"
				onConfirm={() => remove(key)}
				onBack={() => setDeleting(false)}
			>
				<Notice message={error} />
			</Confirmation>
		);
	}

	return (
		<Screen
			title="Key"
			action={{ icon: "delete", label: "Delete key", onPress: () => setDeleting(true) }}
			pinned={error && <Notice message={error} />}
		>
			<PhotoCarousel entry={key} />
			<Words role="heading" size="row">
				{key.label}
			</Words>
			<KeyFacts details={key} />
			<TextAction onPress={() => edit(key)}>Edit</TextAction>
			<TextAction onPress={() => duplicate(key)}>Duplicate</TextAction>
			<Words size="small" muted>{`Created ${momentOf(key.createdAt)}\nUpdated ${momentOf(key.updatedAt)}`}</Words>
		</Screen>
	);
}
