# MediaMTX as the live media server. It trusts whoever reaches webrtcAddress, so only the API may be able to:
# keep that address on loopback or a private network, and give it to the API as MEDIAMTX_URL.
logLevel: warn
rtsp: false
rtmp: false
hls: false
srt: false

webrtc: true
webrtcAddress: 127.0.0.1:8889
# The one port that phones and browsers reach, and the address at which they reach it.
webrtcLocalUDPAddress: :8189
webrtcAdditionalHosts: [127.0.0.1]
webrtcIPsFromInterfaces: false
webrtcICEServers2: []

paths:
  all_others:
