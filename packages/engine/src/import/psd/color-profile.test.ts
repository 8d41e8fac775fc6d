import { loadGraphics } from "@filbert/dev/fakes/node-graphics";
import { expect, it } from "vitest";

import { readCompositePixel } from "../../testing/pixels";
import { getColorProfile } from "./color-profile";
import { COLOR_MODES } from "./psd-header";
import { importTestPsd } from "./testing/test-psd";
import { writeFlatPsd } from "./testing/write-psd";

const graphics = await loadGraphics();
const ICC_PROFILE_RESOURCE_ID = 1039;
const D50_WHITE_POINT = "0000f6d6000100000000d32d";

/** Returns an ICC version 2 profile whose only tag is a tone curve without entries, the identity. */
function createLinearGrayProfile() {
  const profile = Buffer.alloc(156);
  profile.writeUInt32BE(profile.length);
  profile.write("\x02\0\0\0mntrGRAYXYZ ", 8);
  profile.write("acsp", 36);
  profile.write(D50_WHITE_POINT, 68, "hex");
  profile.writeUInt32BE(1, 128);
  profile.write("kTRC", 132);
  profile.writeUInt32BE(144, 136);
  profile.writeUInt32BE(12, 140);
  profile.write("curv", 144);
  return profile;
}

it("applies the tone curve of a grayscale profile", async () => {
  const bytes = writeFlatPsd({
    colorMode: COLOR_MODES.grayscale,
    samples: [[128]],
    resource: { id: ICC_PROFILE_RESOURCE_ID, data: createLinearGrayProfile() },
  });

  const editor = await importTestPsd(graphics, bytes);

  // Half of the light is 188 in sRGB.
  expect(readCompositePixel(editor, 0, 0)).toEqual([188, 188, 188, 255]);
});

it.each([
  ["sRGB IEC61966-2.1", false],
  ["sRGB-elle-V2-srgbtrc.icc", false],
  ["sRGB-elle-V2-g10.icc", true],
  ["Adobe RGB (1998)", true],
])("the profile %s needs conversion: %s", (description, isConversionExpected) => {
  const imageResources = { iccProfile: Buffer.from(description) };

  const profile = getColorProfile({ colorMode: COLOR_MODES.rgb, imageResources });

  expect(profile !== null).toBe(isConversionExpected);
});
