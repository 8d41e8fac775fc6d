import { readdir } from "node:fs/promises";
import path from "node:path";

import express, { Router } from "express";

const SAMPLE_DIRECTORY = path.join(__dirname, "../samples");

/** Lists and serves the backup files of the sample artworks. */
export function createSampleRouter(): Router {
  return Router()
    .get("/", async (_request, response) => {
      const fileNames = await readdir(SAMPLE_DIRECTORY);
      response.json(fileNames.filter((fileName) => fileName.endsWith(".zip")));
    })
    .get("/:name.zip", express.static(SAMPLE_DIRECTORY));
}
