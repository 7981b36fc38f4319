<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp"
  android:height="24dp"
  android:viewportWidth="56"
  android:viewportHeight="56">
  <group android:translateX="-26" android:translateY="-23">
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M34,46h28a4,4 0 0,1 4,4v2h4.5a4,4 0 0,1 3.3,1.8l4.4,6.6a5,5 0 0,1 0.8,2.8v4.8a3,3 0 0,1 -3,3h-44a3,3 0 0,1 -3,-3v-17a5,5 0 0,1 5,-5zM35,51h25v11h-25zM66,55h4a1.5,1.5 0 0,1 1.2,0.7l3.6,5.5a0.5,0.5 0 0,1 -0.4,0.8h-8.4z" />
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M35,50h5v3a2.5,2.5 0 0,1 -5,0zM40,50h5v3a2.5,2.5 0 0,1 -5,0zM45,50h5v3a2.5,2.5 0 0,1 -5,0zM50,50h5v3a2.5,2.5 0 0,1 -5,0zM55,50h5v3a2.5,2.5 0 0,1 -5,0z" />
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M47.5,44.2c-3.6,-3.9 -7,-7.2 -7,-11.4a7,7 0 0,1 14,0c0,4.2 -3.4,7.5 -7,11.4zM44.8,32.7a2.7,2.7 0 1,0 5.4,0a2.7,2.7 0 1,0 -5.4,0z" />
    <path
      android:fillColor="#FFFFFF"
      android:fillType="evenOdd"
      android:pathData="M34.5,71a5.5,5.5 0 1,0 11.0,0a5.5,5.5 0 1,0 -11.0,0zM62.5,71a5.5,5.5 0 1,0 11.0,0a5.5,5.5 0 1,0 -11.0,0z" />
  </group>
</vector>
