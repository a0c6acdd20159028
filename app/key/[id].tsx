import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { Confirmation } from "@/components/ui/Confirmation";
import { KeyActions } from "@/components/detail/KeyActions";
import { KeyFacts } from "@/components/detail/KeyFacts";
import { Notice } from "@/components/ui/Notice";
import { PhotoCarousel } from "@/components/detail/PhotoCarousel";
import { Screen } from "@/components/ui/Screen";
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
	const actions = useKeyActions(id);
	const { error, remove } = actions;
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
			footer={<KeyActions details={key} actions={actions} />}
		>
			<PhotoCarousel key={key.primaryPhotoId} entry={key} />
			<Words role="heading" size="row">
				{key.label}
			</Words>
			<KeyFacts key={key.id} details={key} />
			<Words size="small" muted>{`Created ${momentOf(key.createdAt)}\nUpdated ${momentOf(key.updatedAt)}`}</Words>
		</Screen>
	);
}
