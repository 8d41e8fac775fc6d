import { expect, test } from "vitest";

import "../i18n/i18next";
import { getImportName } from "./import-text";

test.each([
  ["IMG_0042.HEIC", "IMG_0042"],
  ["Fox v1.2.final.png", "Fox v1.2.final"],
  ["Sketch 01.2027", "Sketch 01.2027"],
  ["猫 {{name}}.jpeg", "猫 {{name}}"],
  ["1000000034.jpg", "Image"],
  ["0B1C7E52-93A4-4F0E-8D55-6C1F2A9B7E10.jpeg", "Image"],
  [" .png", "Image"],
  ["", "Image"],
])("the file name %j gives the name %j", (fileName, expectedName) => {
  expect(getImportName(fileName)).toBe(expectedName);
});
