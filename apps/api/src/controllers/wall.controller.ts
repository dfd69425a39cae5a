import { wallSchema } from "@nurse-call/models";
import { describeWall } from "../services/devices/wall.service";
import { deviceEndpoint } from "./endpoint";

export const wallController = {
  read: deviceEndpoint(
    { summary: "Read what a wall board shows", answer: wallSchema },
    ({ context }) => describeWall(context)
  ),
};
