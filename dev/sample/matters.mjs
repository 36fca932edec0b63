// `sources` names files in documents/. A later source replaces an earlier exhibit of the same label.
const EVIDENCE_SOURCES = ['contract', 'construction', 'dispute'];

export const PARTIES = [
  {name: 'Claimant', prefixes: ['C', 'CL'], allottedSeconds: 3600},
  {name: 'Respondent', prefixes: ['R', 'RL'], allottedSeconds: 3600},
];

/** The read-only matter that ships in the app. */
export const SAMPLE_MATTER = {
  id: '5a3b1e00-7c41-4d03-9a26-0e14a2b6c218',
  title: 'Halvard Marine v. Corvane Shipyards',
  caseNumber: 'ARB 2026/014',
  revision: 1,
  sources: [...EVIDENCE_SOURCES, 'submissions'],
};

export const EDITABLE_MATTER = {
  id: 'b7d2c9f4-18e6-4a55-8c30-6f2e9d41a088',
  title: 'Skarvik Bank v. Tessaly Surety',
  caseNumber: 'ARB 2026/088',
  revision: 1,
  sources: [...EVIDENCE_SOURCES, 'guarantee'],
};

export const EDITABLE_MATTER_REVISION_2 = {
  ...EDITABLE_MATTER,
  revision: 2,
  sources: [...EDITABLE_MATTER.sources, 'guaranteeRevision2'],
  withdrawnLabels: ['R-9'],
};

export const ENCRYPTED_MATTER = {
  id: 'e41c6a72-93bd-4f08-b517-2c8d05f7e131',
  title: 'Brannock Underwriters v. Veltra Propulsion',
  caseNumber: 'ARB 2026/131',
  revision: 1,
  sources: ['construction', 'dispute'],
  passphrase: 'harbour pinion lantern tide',
};
