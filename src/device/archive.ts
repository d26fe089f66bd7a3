import type { ArchiveService } from "../services/archive";

export const deviceArchive: ArchiveService = {};
