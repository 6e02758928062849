<!-- These are looked up by name at run time, so the shrinker cannot see them used. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@raw/right,@raw/wrong,@raw/star,@raw/pass,@raw/milestone,@drawable/ic_notification" />
