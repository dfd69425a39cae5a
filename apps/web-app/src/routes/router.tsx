import {
  createRootRoute,
  createRoute,
  createRouter,
  Navigate,
  redirect,
} from "@tanstack/react-router";
import type { ComponentType } from "react";
import { Crash } from "../components/basic/Crash.component";
import { FullPageNotice } from "../components/basic/FullPageNotice.component";
import { PairingFailure } from "../components/basic/PairingFailure.component";
import { BedsidePage } from "../components/bedside/BedsidePage.component";
import { WallPage } from "../components/wall/WallPage.component";
import {
  keyOf,
  lastPairedKind,
  pair,
  type DeviceKind,
} from "../services/device/pairing";

declare module "@tanstack/react-router" {
  interface Register {
    router: typeof router;
  }
  interface HistoryState {
    pairingCode?: string;
  }
}

const PATHS = { call_point: "/bedside", display: "/wall" } as const;

function pageOf(kind: DeviceKind, Page: ComponentType<{ deviceKey: string }>) {
  return function PairedPage() {
    const key = keyOf(kind);
    return key ? (
      <Page key={key} deviceKey={key} />
    ) : (
      <FullPageNotice notice="unpaired" />
    );
  };
}

const root = createRootRoute({
  notFoundComponent: () => <Navigate to="/" replace />,
});
const getParentRoute = () => root;

const start = createRoute({
  getParentRoute,
  path: "/",
  beforeLoad: ({ location }) => {
    // The code leaves the address bar before it is used.
    const pairingCode = new URLSearchParams(location.hash).get("pair");
    if (pairingCode)
      redirect({
        to: "/pair",
        state: { pairingCode },
        replace: true,
        throw: true,
      });
    const kind = lastPairedKind();
    if (kind) redirect({ to: PATHS[kind], replace: true, throw: true });
  },
  component: () => <FullPageNotice notice="unpaired" />,
});

const pairing = createRoute({
  getParentRoute,
  path: "/pair",
  beforeLoad: async ({ location }) => {
    const { pairingCode } = location.state;
    if (pairingCode) await pair(pairingCode);
    redirect({ to: "/", replace: true, throw: true });
  },
  pendingComponent: () => <FullPageNotice notice="connecting" />,
  errorComponent: PairingFailure,
});

export const router = createRouter({
  basepath: import.meta.env.BASE_URL,
  defaultErrorComponent: Crash,
  routeTree: root.addChildren([
    start,
    pairing,
    createRoute({
      getParentRoute,
      path: PATHS.call_point,
      component: pageOf("call_point", BedsidePage),
    }),
    createRoute({
      getParentRoute,
      path: PATHS.display,
      component: pageOf("display", WallPage),
    }),
  ]),
});
