import { defineStrings } from "../defineStrings";

export const starMap = defineStrings({ en: {}, fr: {}, es: {} });
