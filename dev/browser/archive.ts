import type { ArchiveService } from "../../src/services/archive";

export const browserArchive: ArchiveService = {};
