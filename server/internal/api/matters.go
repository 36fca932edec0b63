package api

import (
	"context"
	"fmt"
	"net/http"

	"adduce/server/internal/openapi"
)

// ListMatters implements GET /matters.
func (a *API) ListMatters(ctx context.Context, _ openapi.ListMattersRequestObject) (openapi.ListMattersResponseObject, error) {
	matters, err := a.Matters.ListForMember(ctx, getSession(ctx).User.Email)
	if err != nil {
		return nil, err
	}
	response := openapi.ListMatters200JSONResponse{Matters: make([]openapi.Matter, len(matters))}
	for index, matter := range matters {
		response.Matters[index] = openapi.Matter{
			ID:         matter.ID,
			Title:      matter.Title,
			CaseNumber: matter.CaseNumber,
			Revision:   matter.Revision,
			SizeBytes:  matter.SizeBytes,
			Sha256:     matter.SHA256,
			Encrypted:  matter.Encrypted,
			UpdatedAt:  matter.PublishedAt.UnixMilli(),
		}
	}
	return response, nil
}

// DownloadBundle implements GET /matters/{id}/bundle. It does not use http.ServeContent, which
// would make the store send everything after the start of a range, and commits the status before
// the store has answered.
func (a *API) DownloadBundle(
	ctx context.Context, request openapi.DownloadBundleRequestObject,
) (openapi.DownloadBundleResponseObject, error) {
	lookupCtx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	matter, err := a.Matters.GetForMember(lookupCtx, request.ID, getSession(ctx).User.Email)
	if err != nil {
		return nil, err
	}

	etag := `"` + matter.SHA256 + `"`
	selected, isPartial := selectRange(request.Params, etag, matter.SizeBytes)
	if selected.length <= 0 {
		return openapi.DownloadBundle416JSONResponse{
			Headers: openapi.DownloadBundle416ResponseHeaders{ContentRange: fmt.Sprintf("bytes */%d", matter.SizeBytes)},
			Body: openapi.Error{
				Code:    openapi.ErrorCodeRangeNotSatisfiable,
				Message: fmt.Sprintf("Range selects none of the bundle's %d bytes", matter.SizeBytes),
			},
		}, nil
	}

	controller := http.NewResponseController(getEchoContext(ctx).Response())
	body, err := openTransfer(ctx, a.Bucket, matter.ObjectKey, selected, controller)
	if err != nil {
		return nil, err
	}
	if !isPartial {
		return openapi.DownloadBundle200ApplicationOctetStreamResponse{
			Body:          body,
			ContentLength: selected.length,
			Headers:       openapi.DownloadBundle200ResponseHeaders{ETag: etag, AcceptRanges: "bytes"},
		}, nil
	}
	return openapi.DownloadBundle206ApplicationOctetStreamResponse{
		Body:          body,
		ContentLength: selected.length,
		Headers: openapi.DownloadBundle206ResponseHeaders{
			ETag:         etag,
			ContentRange: fmt.Sprintf("bytes %d-%d/%d", selected.offset, selected.offset+selected.length-1, matter.SizeBytes),
		},
	}, nil
}
