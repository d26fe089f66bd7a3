import type { Scene } from "./scene";

export const notebookScenes: Scene[] = [];
