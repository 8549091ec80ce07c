<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">

    <!-- Billing goes through the Play Store app, so this process needs no network access. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
