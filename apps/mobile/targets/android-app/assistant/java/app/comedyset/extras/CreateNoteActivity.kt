package app.comedyset.extras

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

/** Turns the assistant's "note to self" into the capture link. */
class CreateNoteActivity : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    val text = intent.getCharSequenceExtra(Intent.EXTRA_TEXT)
      ?: intent.getCharSequenceExtra("com.google.android.gms.actions.extra.TEXT")
    val link = Uri.parse("comedyset://capture").buildUpon()
    if (!text.isNullOrBlank()) link.appendQueryParameter("text", text.toString())
    startActivity(
      Intent(Intent.ACTION_VIEW, link.build())
        .setPackage(packageName)
        .addFlags(Intent.FLAG_ACTIVITY_NEW_TASK)
    )
    setResult(RESULT_OK)
    finish()
  }
}
