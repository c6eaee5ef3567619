name: Android APK

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: android-apk-${{ github.ref }}
  cancel-in-progress: true

jobs:
  build:
    # GitHub's Ubuntu runners include the Android SDK.
    runs-on: ubuntu-latest
    timeout-minutes: 60
    env:
      BUGSNAG_API_KEY: ${{ secrets.BUGSNAG_API_KEY }}
      FULL_VERSION_URL: ${{ vars.FULL_VERSION_URL }}
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci
      - run: npm run generate:android
      - name: Build a release APK, signed with the debug key
        working-directory: android
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a -Dorg.gradle.jvmargs=-Xmx4g
      - uses: actions/upload-artifact@v5
        with:
          name: smartband-notification-apk
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error
