import type { ArchiveService } from "../../src/services/archive";

export function memoryArchive(): ArchiveService {
	return {};
}
