import { useQuery } from "@tanstack/react-query";
import { readErrorLog } from "@/stores/error-log";

export const useErrorLog = () => useQuery({ queryKey: ["error-log"], queryFn: readErrorLog, staleTime: 0 }).data;
