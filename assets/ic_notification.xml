<vector xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24"
    tools:keep="@drawable/ic_notification">
  <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M3.5,3L9,6.4C11,5.9 13,5.9 15,6.4L20.5,3L21,10C21.6,11.1 22,12.3 22,13.5C22,18 17.5,21 12,21C6.5,21 2,18 2,13.5C2,12.3 2.4,11.1 3,10Z M8,11a1.4,1.8 0 1,0 0,3.6a1.4,1.8 0 1,0 0,-3.6Z M16,11a1.4,1.8 0 1,0 0,3.6a1.4,1.8 0 1,0 0,-3.6Z M10.6,15.5H13.4L12,17.2Z" />
</vector>
