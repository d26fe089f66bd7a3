import type { Scene } from "./scene";

export const fieldGuideScenes: Scene[] = [];
