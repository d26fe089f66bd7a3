import type { Scene } from "./scene";

export const checklistsScenes: Scene[] = [];
