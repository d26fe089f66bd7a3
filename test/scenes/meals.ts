import type { Scene } from "./scene";

export const mealsScenes: Scene[] = [];
