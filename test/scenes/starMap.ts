import type { Scene } from "./scene";

export const starMapScenes: Scene[] = [];
