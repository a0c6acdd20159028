import { create } from "zustand";
import type { KeyFilter } from "@/core/library/browse";

export const useFilter = create<KeyFilter>(() => ({ search: "", tagIds: [], sort: "name" }));

export const clearFilter = () => useFilter.setState({ search: "", tagIds: [] });
