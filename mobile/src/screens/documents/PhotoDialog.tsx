import type { FileContent } from '@staff/core/contract/route'
import { useState, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, ScrollView, StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Appbar, Modal, Portal, useTheme } from 'react-native-paper'
import { useTask } from '@/api/useTask'
import { IconButton } from '@/components/IconButton'
import { layout, ONE_LINE_TEXT_SCALE } from '@/components/layout'
import { shareFile } from '@/services/files'

/** Most browsers cannot draw HEIC. */
export const canPreview = ({ type }: FileContent): boolean =>
    /^image\/(jpeg|png|webp)$/.test(type)

// A call takes only so many arguments.
const CHUNK = 8192

/** Drawn from memory, so that no copy is left in an image cache on disk. */
function dataUriOf({ type, bytes }: FileContent): string {
    let binary = ''
    for (let start = 0; start < bytes.length; start += CHUNK)
        binary += String.fromCharCode(...bytes.subarray(start, start + CHUNK))
    return `data:${type};base64,${btoa(binary)}`
}

interface PhotoDialogProps {
    readonly title: string
    readonly photo: FileContent
    readonly onClose: () => void
}

const MOST_ZOOM = 6

/** Fills the screen and zooms, by a pinch or by its buttons, so that a photographed contract can be read. */
export function PhotoDialog({
    title,
    photo,
    onClose,
}: PhotoDialogProps): ReactNode {
    const { t } = useTranslation()
    const { colors } = useTheme()
    const task = useTask()
    const [zoom, setZoom] = useState(1)
    const [frame, setFrame] = useState({ width: 0, height: 0 })
    const zoomBy = (factor: number): void => {
        setZoom((last) => Math.min(MOST_ZOOM, Math.max(1, last * factor)))
    }
    const pinch = Gesture.Pinch()
        .runOnJS(true)
        .onChange(({ scaleChange }) => {
            zoomBy(scaleChange)
        })
    return (
        <Portal>
            <Modal
                visible
                onDismiss={onClose}
                style={styles.screen}
                contentContainerStyle={[
                    layout.grow,
                    { backgroundColor: colors.background },
                ]}
            >
                <View
                    role="dialog"
                    aria-label={title}
                    aria-modal
                    style={layout.grow}
                >
                    <Appbar.Header mode="small">
                        <IconButton
                            icon="close"
                            accessibilityLabel={t('common.close')}
                            onPress={onClose}
                        />
                        <Appbar.Content
                            title={title}
                            titleMaxFontSizeMultiplier={ONE_LINE_TEXT_SCALE}
                        />
                        <IconButton
                            icon="magnify-minus-outline"
                            accessibilityLabel={t('documents.zoomOut')}
                            disabled={zoom === 1}
                            onPress={() => {
                                zoomBy(1 / 2)
                            }}
                        />
                        <IconButton
                            icon="magnify-plus-outline"
                            accessibilityLabel={t('documents.zoomIn')}
                            disabled={zoom === MOST_ZOOM}
                            onPress={() => {
                                zoomBy(2)
                            }}
                        />
                        <IconButton
                            icon="share-variant-outline"
                            accessibilityLabel={t('documents.share')}
                            onPress={() => {
                                task.start(() => shareFile(photo))
                            }}
                        />
                    </Appbar.Header>
                    <GestureDetector gesture={pinch} touchAction="manipulation">
                        <View
                            collapsable={false}
                            style={layout.grow}
                            onLayout={({ nativeEvent }) => {
                                setFrame(nativeEvent.layout)
                            }}
                        >
                            <ScrollView>
                                <ScrollView horizontal>
                                    <Image
                                        accessible
                                        accessibilityLabel={photo.name}
                                        source={{ uri: dataUriOf(photo) }}
                                        resizeMode="contain"
                                        resizeMethod="none"
                                        style={{
                                            width: frame.width * zoom,
                                            height: frame.height * zoom,
                                        }}
                                    />
                                </ScrollView>
                            </ScrollView>
                        </View>
                    </GestureDetector>
                </View>
            </Modal>
        </Portal>
    )
}

const styles = StyleSheet.create({ screen: { marginTop: 0, marginBottom: 0 } })
