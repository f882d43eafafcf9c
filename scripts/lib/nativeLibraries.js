const fs = require('node:fs');
const { packages } = require('../../package-lock.json');
const { inProject } = require('./files');

const APACHE = 'Apache-2.0';
const BSD = 'BSD-3-Clause';
const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';

/** What Gradle and CocoaPods fetch: name, how it is declared, licence and copyright. */
const nativeLibraries = [
  ['AndroidX', /androidx/, APACHE],
  [
    'Apache Commons Codec',
    /commons-codec/,
    APACHE,
    'Copyright The Apache Software Foundation',
  ],
  [
    'Apache Commons IO',
    /commons-io/,
    APACHE,
    'Copyright The Apache Software Foundation',
  ],
  ['Boost', /boost/, 'BSL-1.0'],
  [
    'Brotli',
    /brotli/,
    'MIT',
    'Copyright (c) 2009, 2010, 2013-2016 by the Brotli Authors.',
  ],
  [
    'double-conversion',
    /DoubleConversion/,
    BSD,
    'Copyright 2006-2011, the V8 project authors.',
  ],
  ['EventBus', /greenrobot:eventbus/, APACHE],
  [
    'fast_float',
    /fast_float/,
    'MIT',
    'Copyright (c) 2021 The fast_float authors',
  ],
  ['fbjni', /fbjni/, APACHE],
  [
    'fmt',
    /\bfmt\b/,
    'MIT',
    'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
  ],
  ['Folly', /Folly/, APACHE],
  ['Fresco', /fresco/, 'MIT', META],
  ['glog', /glog/, BSD, 'Copyright (c) 2008, Google Inc.'],
  ['Gson', /gson/, APACHE],
  ['Guava', /guava/, APACHE],
  ['Hermes', /hermes/, 'MIT', META],
  ['Infer Annotations', /infer\.annotation/, 'MIT', META],
  ['javax.inject', /javax\.inject/, APACHE],
  ['JSR 305', /jsr305/, APACHE],
  ['Kotlin', /jetbrains\.kotlin:/, APACHE],
  ['kotlinx.coroutines', /kotlinx-coroutines/, APACHE],
  ['Material Components', /android\.material/, APACHE],
  [
    'MMKV',
    /:mmkv:|MMKVCore/,
    `${BSD} AND OpenSSL`,
    'Copyright (C) 2018 THL A29 Limited, a Tencent company.',
  ],
  [
    'Notifee Core',
    /notifee/i,
    APACHE,
    'Copyright (c) 2016-present Invertase Limited',
  ],
  ['OkHttp', /okhttp/, APACHE],
  ['Okio', /\.okio/, APACHE],
  ['Pika', /pika-api/, 'MIT', 'Copyright (c) 2026 Lukasz Kosmaty'],
  [
    'SocketRocket',
    /SocketRocket/,
    BSD,
    'Copyright (c) 2016-present, Facebook, Inc.',
  ],
  ['SoLoader', /soloader/, APACHE],
  ['Yoga', /yoga/i, 'MIT', 'Copyright (c) Facebook, Inc. and its affiliates.'],
  ['Zstandard', /zstd/, BSD, META],
  ['zstd-kmp', /zstd-kmp/, APACHE],
].map(([name, declaredAs, licence, copyright]) => ({
  name,
  declaredAs,
  licence,
  copyright,
}));

const NATIVE_MARKS = [
  'android/build.gradle',
  'android/build.gradle.kts',
  'expo-module.config.json',
];

/** The folders of the packages that are linked, whether or not their JavaScript is used. */
const linkedPackages = () =>
  Object.keys(packages)
    .filter(folder => folder && !packages[folder].dev)
    .map(inProject)
    .filter(folder =>
      NATIVE_MARKS.some(mark => fs.existsSync(`${folder}/${mark}`)),
    );

module.exports = { linkedPackages, nativeLibraries };
