import { Hono } from "hono";
import { leads } from "../controllers/access";
import type { AppEnv } from "../controllers/http";
import { reportController as report } from "../controllers/report.controller";

export const reportRoutes = new Hono<AppEnv>()
  .get("/reports", leads, report.figures)
  .get("/reports/records", leads, report.records)
  .get("/reports.csv", leads, report.csv)
  .post("/corrections", leads, report.correct);
