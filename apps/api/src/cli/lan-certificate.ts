import "reflect-metadata";
import { AsnConvert } from "@peculiar/asn1-schema";
import {
  GeneralName,
  GeneralSubtree,
  GeneralSubtrees,
  id_ce_nameConstraints,
  NameConstraints,
} from "@peculiar/asn1-x509";
import * as x509 from "@peculiar/x509";
import { addDays } from "date-fns/addDays";
import { KeyObject, webcrypto } from "node:crypto";
import { isIP, isIPv6 } from "node:net";

const ALGORITHM = { name: "ECDSA", namedCurve: "P-256", hash: "SHA-256" };
const YEARS = 10;
// Phones refuse a server's certificate that lasts much over a year.
const LIFE_DAYS = 397;

export interface LanCertificates {
  /** What phones trust. Its own key was never stored. */
  authority: string;
  key: string;
  /** One for each year, in order, each overlapping the next. */
  certificates: string[];
}

function newKeys() {
  return webcrypto.subtle.generateKey(ALGORITHM, true, ["sign", "verify"]);
}

function onlyFor(names: string[]): x509.Extension {
  const subtrees = names.map((name) => {
    const base = isIP(name)
      ? { iPAddress: `${name}/${isIPv6(name) ? 128 : 32}` }
      : { dNSName: name };
    return new GeneralSubtree({ base: new GeneralName(base) });
  });
  const constraints = new NameConstraints({
    permittedSubtrees: new GeneralSubtrees(subtrees),
  });
  return new x509.Extension(
    id_ce_nameConstraints,
    true,
    AsnConvert.serialize(constraints)
  );
}

/**
 * Phones can be told to trust only an authority. This one signs ten years of certificates for
 * these names and then its key is forgotten, so it can never vouch for anything else.
 */
export async function makeLanCertificates(
  names: [string, ...string[]],
  now: number
): Promise<LanCertificates> {
  const [authorityKeys, serverKeys] = [await newKeys(), await newKeys()];
  const start = addDays(now, -2);
  const authority = await x509.X509CertificateGenerator.createSelfSigned({
    name: [{ CN: [`Nurse Call at ${names[0]}`.slice(0, 64)] }],
    notBefore: start,
    notAfter: addDays(start, (YEARS - 1) * 365 + LIFE_DAYS),
    keys: authorityKeys,
    signingAlgorithm: ALGORITHM,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.keyCertSign, true),
      await x509.SubjectKeyIdentifierExtension.create(authorityKeys.publicKey),
      onlyFor(names),
    ],
  });
  const extensions = [
    new x509.BasicConstraintsExtension(false, undefined, true),
    new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
    new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
    await x509.AuthorityKeyIdentifierExtension.create(authorityKeys.publicKey),
    new x509.SubjectAlternativeNameExtension(
      names.map((value) => ({ type: isIP(value) ? "ip" : "dns", value }))
    ),
  ];
  const certificates = Array.from({ length: YEARS }, async (_, year) => {
    const certificate = await x509.X509CertificateGenerator.create({
      subject: "CN=Nurse Call server",
      issuer: authority.subjectName,
      notBefore: addDays(start, year * 365),
      notAfter: addDays(start, year * 365 + LIFE_DAYS),
      publicKey: serverKeys.publicKey,
      signingKey: authorityKeys.privateKey,
      signingAlgorithm: ALGORITHM,
      extensions,
    });
    return certificate.toString();
  });
  return {
    authority: authority.toString(),
    key: KeyObject.from(serverKeys.privateKey)
      .export({ type: "pkcs8", format: "pem" })
      .toString(),
    certificates: await Promise.all(certificates),
  };
}
