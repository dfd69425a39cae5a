import type { Invitation } from "@nurse-call/models";
import { t } from "i18next";
import { qrShape } from "@/lib/qr";
import { serverUrl } from "@/services/api/server-address";

const STYLE = `body{font:14px sans-serif;margin:0}
section{display:flex;gap:16px;align-items:center;padding:12px;border-bottom:1px dashed;break-inside:avoid}
svg{flex:none;width:40mm}h2,p{margin:4px 0}small{word-break:break-all}`;

export function joinLink({ joinCode }: Invitation): string {
  return `${serverUrl()}/app/join#${joinCode}`;
}

const asText = (text: string) =>
  text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);

/** One slip for each person, to cut apart and hand out. */
export function joinSheet(site: string, invitations: Invitation[]): string {
  const title = asText(t("setup.invitations.sheetTitle", { site }));
  const slips = invitations.map((invitation) => {
    const { side, path } = qrShape(joinLink(invitation));
    return `<section><svg viewBox="0 0 ${side} ${side}"><path d="${path}"/></svg><div>
<p>${title}</p><h2>${asText(invitation.displayName)}</h2>
<p>${asText(t("setup.invitations.sheetUsername", { username: invitation.username }))}</p>
<p>${asText(t("setup.invitations.sheetSteps"))}</p><small>${asText(joinLink(invitation))}</small></div></section>`;
  });
  return `<!doctype html><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>${slips.join("")}`;
}
