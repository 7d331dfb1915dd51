package app.comedyset.extras

import android.annotation.SuppressLint
import android.app.PendingIntent
import android.content.Intent
import android.net.Uri
import android.os.Build
import android.service.quicksettings.TileService

class CaptureTile : TileService() {
  override fun onClick() {
    if (isLocked) unlockAndRun { openCapture() } else openCapture()
  }

  @SuppressLint("StartActivityAndCollapseDeprecated")
  @Suppress("DEPRECATION")
  private fun openCapture() {
    val link = Intent(Intent.ACTION_VIEW, Uri.parse("comedyset://capture"))
      .setPackage(packageName)
      .addFlags(Intent.FLAG_ACTIVITY_NEW_TASK)
    if (Build.VERSION.SDK_INT >= Build.VERSION_CODES.UPSIDE_DOWN_CAKE) {
      startActivityAndCollapse(PendingIntent.getActivity(this, 0, link, PendingIntent.FLAG_IMMUTABLE))
    } else {
      startActivityAndCollapse(link)
    }
  }
}
