import { findKey } from "@/core/library/browse";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { Notice } from "@/components/ui/Notice";

export function JustSaved({ keyId }: { keyId: string }) {
	const { data: key } = useLibraryQuery(["just saved", keyId], (library) => findKey(library, keyId));
	return <Notice message={key && `Saved ${key.label}.`} />;
}
