#!/usr/bin/env bash
# Renders the PNG app icons from appIcon.svg. Needs rsvg-convert and ImageMagick.
set -euo pipefail
cd "$(dirname "$0")/../.."

render_icon() {
  rsvg-convert --width 1024 --height 1024 dev/artwork/appIcon.svg
}

# Android 7 has no adaptive icons, so the image carries its own shape.
write_android_icon() {
  local corner_radius=$1 size=$2 output_path=$3
  render_icon | convert - -alpha set \
    \( -size 1024x1024 xc:none -draw "roundrectangle 0,0 1023,1023 $corner_radius,$corner_radius" \) \
    -compose DstIn -composite -resize "${size}x${size}" -strip "$output_path"
}

for density_and_size in mdpi:48 hdpi:72 xhdpi:96 xxhdpi:144 xxxhdpi:192; do
  output_directory=android/app/src/main/res/mipmap-${density_and_size%:*}
  write_android_icon 200 "${density_and_size#*:}" "$output_directory/ic_launcher.png"
  write_android_icon 512 "${density_and_size#*:}" "$output_directory/ic_launcher_round.png"
done

# The App Store refuses an icon with an alpha channel.
for size in 40 58 60 80 87 120 180 1024; do
  render_icon | convert - -resize "${size}x${size}" -alpha off -strip \
    "PNG24:ios/Instep/Images.xcassets/AppIcon.appiconset/icon-$size.png"
done
