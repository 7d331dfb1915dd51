package app.comedyset.extras

import android.net.Uri
import androidx.annotation.OptIn
import androidx.media3.common.AudioAttributes
import androidx.media3.common.C
import androidx.media3.common.MediaItem
import androidx.media3.common.MediaMetadata
import androidx.media3.common.util.UnstableApi
import androidx.media3.exoplayer.ExoPlayer
import androidx.media3.session.LibraryResult
import androidx.media3.session.MediaLibraryService
import androidx.media3.session.MediaSession
import com.google.common.collect.ImmutableList
import com.google.common.util.concurrent.Futures
import com.google.common.util.concurrent.ListenableFuture
import java.io.File
import org.json.JSONObject

/** Lists and plays what the app last wrote to car.json. It needs no JavaScript running. */
@OptIn(UnstableApi::class)
class CarService : MediaLibraryService() {
  private lateinit var session: MediaLibrarySession

  override fun onCreate() {
    super.onCreate()
    val speech = AudioAttributes.Builder()
      .setUsage(C.USAGE_MEDIA)
      .setContentType(C.AUDIO_CONTENT_TYPE_SPEECH)
      .build()
    val player = ExoPlayer.Builder(this)
      .setAudioAttributes(speech, true)
      .setHandleAudioBecomingNoisy(true)
      .build()
    session = MediaLibrarySession.Builder(this, player, Library()).setId("car").build()
  }

  // The service is exported, so the list is kept from apps that are neither the car nor the system.
  override fun onGetSession(controllerInfo: MediaSession.ControllerInfo): MediaLibrarySession? {
    val allowed = controllerInfo.isTrusted ||
      controllerInfo.packageName == packageName ||
      controllerInfo.packageName == MediaSession.ControllerInfo.LEGACY_CONTROLLER_PACKAGE_NAME ||
      session.isAutoCompanionController(controllerInfo)
    return if (allowed) session else null
  }

  override fun onDestroy() {
    session.player.release()
    session.release()
    super.onDestroy()
  }

  private fun mayBrowse(browser: MediaSession.ControllerInfo): Boolean {
    return browser.isTrusted || session.isAutoCompanionController(browser)
  }

  private fun recordings(): List<MediaItem> {
    val rows = runCatching {
      JSONObject(File(filesDir, "car.json").readText()).getJSONArray("recordings")
    }.getOrNull() ?: return emptyList()
    return List(rows.length()) { itemOf(rows.getJSONObject(it)) }
  }

  private fun itemOf(row: JSONObject): MediaItem {
    val trim = MediaItem.ClippingConfiguration.Builder()
      .setStartPositionMs(row.getLong("startMs"))
      .setEndPositionMs(row.getLong("endMs"))
      .build()
    val metadata = MediaMetadata.Builder()
      .setTitle(row.getString("title"))
      .setArtist(row.getString("detail"))
      .setIsBrowsable(false)
      .setIsPlayable(true)
      .build()
    return MediaItem.Builder()
      .setMediaId(row.getString("id"))
      .setUri(Uri.fromFile(File(filesDir, row.getString("path"))))
      .setClippingConfiguration(trim)
      .setMediaMetadata(metadata)
      .build()
  }

  private inner class Library : MediaLibrarySession.Callback {
    override fun onGetLibraryRoot(
      session: MediaLibrarySession,
      browser: MediaSession.ControllerInfo,
      params: LibraryParams?
    ): ListenableFuture<LibraryResult<MediaItem>> {
      val folder = MediaMetadata.Builder().setIsBrowsable(true).setIsPlayable(false).build()
      val root = MediaItem.Builder().setMediaId("recordings").setMediaMetadata(folder).build()
      return Futures.immediateFuture(LibraryResult.ofItem(root, params))
    }

    override fun onGetChildren(
      session: MediaLibrarySession,
      browser: MediaSession.ControllerInfo,
      parentId: String,
      page: Int,
      pageSize: Int,
      params: LibraryParams?
    ): ListenableFuture<LibraryResult<ImmutableList<MediaItem>>> {
      val all = if (mayBrowse(browser)) recordings() else emptyList()
      return Futures.immediateFuture(LibraryResult.ofItemList(all.drop(page * pageSize).take(pageSize), params))
    }

    override fun onAddMediaItems(
      mediaSession: MediaSession,
      controller: MediaSession.ControllerInfo,
      mediaItems: MutableList<MediaItem>
    ): ListenableFuture<MutableList<MediaItem>> {
      val known = recordings().associateBy { it.mediaId }
      return Futures.immediateFuture(mediaItems.mapNotNull { known[it.mediaId] }.toMutableList())
    }
  }
}
