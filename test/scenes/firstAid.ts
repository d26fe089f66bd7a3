import type { Scene } from "./scene";

export const firstAidScenes: Scene[] = [];
