packages:
  - apps/*
  - packages/*
  - bench

# Metro, Jest and the bundled server all expect one flat node_modules.
nodeLinker: hoisted

allowBuilds:
  '@sentry/cli': false
  argon2: false
  esbuild: false
  node-datachannel: false
  sharp: false

# ts-mls pins older releases of these as peers.
overrides:
  'ts-mls>@noble/ciphers': 2.4.0
  'ts-mls>@noble/curves': 2.4.0
  'ts-mls>@noble/hashes': 2.4.0
  'ts-mls>@noble/post-quantum': 0.7.1

minimumReleaseAgeExclude:
  - zod@4.7.3

permissions:
  '@reduxjs/toolkit':
    skills: false
