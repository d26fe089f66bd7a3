import type { Scene } from "./scene";

export const skyScenes: Scene[] = [];
