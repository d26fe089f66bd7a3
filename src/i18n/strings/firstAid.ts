import { defineStrings } from "../defineStrings";

export const firstAid = defineStrings({ en: {}, fr: {}, es: {} });
