<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <!-- Removes the permission if a dependency's manifest declares it. -->
    <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
