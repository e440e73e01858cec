<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- The Play Store app makes the billing requests, so this app needs no network access. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
