const QUICK_CRYPTO_SOURCES = 'node_modules/react-native-quick-crypto/deps';
const META_COPYRIGHT = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/**
 * What the tablet builds contain besides npm packages, grouped by what brings it in. The text of an
 * entry is its `notice`, followed by the file at `path` or else by `licences/<licence>.txt`. An entry
 * with `text` has terms of its own, and only that text.
 */
export const NATIVE_LIBRARIES = [
  {name: 'Poppins', licence: 'OFL-1.1', path: 'src/assets/fonts/OFL.txt'},

  // React Native: third-party-podspecs/ and ReactAndroid/build.gradle.kts
  {name: 'Hermes', licence: 'MIT', notice: META_COPYRIGHT},
  {name: 'Boost', licence: 'BSL-1.0'},
  {
    name: 'double-conversion',
    licence: 'BSD-3-Clause',
    notice: 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
  },
  {
    name: 'fast_float',
    licence: 'MIT',
    notice: 'Copyright (c) 2021 The fast_float authors',
  },
  {
    name: 'fmt',
    licence: 'MIT',
    notice:
      'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  },
  {name: 'Folly', licence: 'Apache-2.0'},
  {
    name: 'glog',
    licence: 'BSD-3-Clause',
    notice: 'Copyright (c) 2008, Google Inc. All rights reserved.',
  },
  {
    name: 'SocketRocket',
    licence: 'BSD-3-Clause',
    notice: 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.',
  },
  {name: 'fbjni', licence: 'Apache-2.0'},
  {name: 'Fresco', licence: 'MIT', notice: META_COPYRIGHT},
  {
    name: 'Infer annotations',
    licence: 'MIT',
    notice: 'Copyright (c) Facebook, Inc. and its affiliates.',
  },
  {name: 'javax.inject', licence: 'Apache-2.0'},
  {name: 'JSR 305 annotations', licence: 'Apache-2.0'},
  {name: 'OkHttp', licence: 'Apache-2.0'},
  {name: 'Okio', licence: 'Apache-2.0'},
  {name: 'SoLoader', licence: 'Apache-2.0'},

  // Several Android modules
  {name: 'AndroidX', licence: 'Apache-2.0'},
  {name: 'Kotlin standard library', licence: 'Apache-2.0'},
  {
    name: 'kotlinx.coroutines',
    licence: 'Apache-2.0',
    notice: 'Copyright 2016-2025 JetBrains s.r.o and contributors',
  },

  // @react-native-ml-kit/text-recognition
  {
    name: 'Google ML Kit',
    licence: 'Proprietary',
    text: 'Google provides ML Kit, which reads scans on Android, under the ML Kit Terms of Service: https://developers.google.com/ml-kit/terms',
  },

  // @sentry/react-native
  {name: 'sentry-cocoa', licence: 'MIT', notice: 'Copyright (c) 2015 Sentry'},
  {
    name: 'sentry-java',
    licence: 'MIT',
    notice:
      'Copyright (c) 2019 Sentry\nCopyright (c) 2015 Salomon BRYS for Android ANRWatchDog',
  },
  {
    name: 'sentry-native',
    licence: 'MIT',
    notice:
      'Copyright (c) 2019 Sentry (https://sentry.io) and individual contributors. All rights reserved.',
  },

  // react-native-blob-util
  {
    name: 'Apache Commons Lang',
    licence: 'Apache-2.0',
    notice:
      'Copyright 2001-2026 The Apache Software Foundation\nThis product includes software developed at The Apache Software Foundation (https://www.apache.org/).',
  },

  // react-native-pdf and android/app/build.gradle
  {name: 'AndroidPdfViewer', licence: 'Apache-2.0'},
  {name: 'Gson', licence: 'Apache-2.0'},
  {name: 'Guava', licence: 'Apache-2.0'},
  {name: 'PdfiumAndroidKt', licence: 'Apache-2.0'},
  {
    name: 'PDFium',
    licence: 'BSD-3-Clause',
    notice: 'Copyright 2014 The PDFium Authors',
  },

  // Compiled into PDFium
  {name: 'Abseil', licence: 'Apache-2.0'},
  {
    name: 'Anti-Grain Geometry',
    licence: 'See text',
    text: 'Copyright (C) 2002-2005 Maxim Shemanarev (http://www.antigrain.com)\n\nPermission to copy, use, modify, sell and distribute this software is granted provided this copyright notice appears in all copies. This software is provided "as is" without express or implied warranty, and with no claim as to its suitability for any purpose.',
  },
  {
    name: 'FreeType',
    licence: 'FTL',
    text: 'This software is based in part on the work of the FreeType Team (https://www.freetype.org).',
  },
  {
    name: 'ICU',
    licence: 'Unicode-3.0',
    notice: 'Copyright © 2016-2023 Unicode, Inc.',
  },
  {
    name: 'libjpeg-turbo',
    licence: 'IJG',
    text: 'This software is based in part on the work of the Independent JPEG Group.',
  },
  {
    name: 'Little CMS',
    licence: 'MIT',
    notice: 'Copyright (c) 1998-2023 Marti Maria Saguer',
  },
  {
    name: 'OpenJPEG',
    licence: 'BSD-2-Clause',
    notice:
      "Copyright (c) 2005, Herve Drolon, FreeImage Team\nCopyright (c) 2008, 2011-2012, Centre National d'Etudes Spatiales (CNES), FR\nCopyright (c) 2012, CS Systemes d'Information, France\nAll rights reserved.",
  },
  {
    name: 'zlib',
    licence: 'Zlib',
    notice: 'Copyright (C) 1995-2024 Jean-loup Gailly and Mark Adler',
  },

  // react-native-quick-crypto; react-native-quick-base64 also has simdutf
  {
    name: 'BLAKE3',
    licence: 'Apache-2.0',
    path: `${QUICK_CRYPTO_SOURCES}/blake3/LICENSE_A2`,
  },
  {
    name: 'fastpbkdf2',
    licence: 'CC0-1.0',
    text: 'Written in 2015 by Joseph Birr-Pixton, who has dedicated it to the public domain.',
  },
  {
    name: 'ncrypto',
    licence: 'MIT',
    path: `${QUICK_CRYPTO_SOURCES}/ncrypto/LICENSE`,
  },
  {name: 'OpenSSL', licence: 'Apache-2.0'},
  {
    name: 'simdutf',
    licence: 'MIT',
    path: `${QUICK_CRYPTO_SOURCES}/simdutf/LICENSE-MIT`,
  },

  // react-native-screens
  {name: 'Material Components for Android', licence: 'Apache-2.0'},

  // react-native-zip-archive
  {
    name: 'minizip-ng',
    licence: 'Zlib',
    notice: 'Copyright (C) Nathan Moinvaziri',
  },
  {
    name: 'SSZipArchive',
    licence: 'MIT',
    notice:
      'Copyright (c) 2013-2021, ZipArchive, https://github.com/ZipArchive',
  },
  {
    name: 'Zip4j',
    licence: 'Apache-2.0',
    notice: 'Copyright 2019 and onwards Srikanth Reddy Lingala',
  },
];
