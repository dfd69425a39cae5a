import { instantSchema } from "@nurse-call/models";
import { z } from "zod";
import { requestNotificationTest } from "../services/alerting/notification-test.service";
import { endpoint } from "./endpoint";

export const deliveryController = {
  test: endpoint(
    {
      summary: "Send the caller a test notification after a short delay",
      answer: z.object({ dueAt: instantSchema }),
    },
    ({ context }) => requestNotificationTest(context)
  ),
};
